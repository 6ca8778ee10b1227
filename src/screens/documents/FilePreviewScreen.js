import { PDF_MIME } from '@mohar/core/files.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { QueryView, Screen } from '../../components/common/index.js';
import { PeriodStepper } from '../../components/ui/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { queryPreview } from '../../services/files.service.js';
import { SPACE } from '../../theme/index.js';
import { FileExportSheet } from './FileExportSheet.js';
import { PdfPreview } from './PdfPreview.js';
import { PhotoPreview } from './PhotoPreview.js';

/** `isConfidential` removes saving, sharing and copying. No preview leaves a copy on the phone. */
export function FilePreviewScreen({ route }) {
    const { fileKey, title, isConfidential } = route.params;
    const [isExporting, setIsExporting] = useState(false);
    const [page, setPage] = useState(1);
    // The server logs each request as a viewing, so a page on screen is never reloaded.
    const preview = useServerData(queryPreview(fileKey, page), {
        enabled: route.params.mime !== PDF_MIME,
        staleTime: 'static',
        gcTime: 0,
    });
    const mime = preview.data?.mime ?? route.params.mime;
    const exportAction = {
        icon: 'share-alt',
        label: 'Save or share',
        onPress: () => setIsExporting(true),
    };
    return (
        <Screen
            title={title}
            subtitle={
                isConfidential ? 'Confidential · not kept on this phone' : 'Viewing is logged'
            }
            variant={isConfidential ? 'confidential' : 'plain'}
            action={mime && !isConfidential ? exportAction : undefined}
        >
            {mime === PDF_MIME ? (
                <PdfPreview fileKey={fileKey} canCopyText={!isConfidential} />
            ) : (
                <QueryView query={preview}>
                    {({ imageUri, pageCount }) => (
                        <>
                            {pageCount > 1 ? (
                                <PeriodStepper
                                    title={`Page ${page} of ${pageCount}`}
                                    unit="page"
                                    hasPrevious={page > 1}
                                    hasNext={page < pageCount}
                                    onStep={(step) => setPage(page + step)}
                                    style={styles.pageStepper}
                                />
                            ) : null}
                            <PhotoPreview imageUri={imageUri} label={title} />
                        </>
                    )}
                </QueryView>
            )}
            {isExporting ? (
                <FileExportSheet
                    file={{ fileKey, mime, title }}
                    onClose={() => setIsExporting(false)}
                />
            ) : null}
        </Screen>
    );
}

const styles = StyleSheet.create({
    pageStepper: { paddingHorizontal: SPACE.page, paddingVertical: SPACE.gap },
});
