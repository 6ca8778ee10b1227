import { PDF_MIME } from '@mohar/core/files.js';
import { useState } from 'react';
import { QueryView, Screen } from '../../components/common/index.js';
import { useServerData } from '../../hooks/useServerData.js';
import { queryPreview } from '../../services/files.service.js';
import { FileExportSheet } from './FileExportSheet.js';
import { PdfPreview } from './PdfPreview.js';
import { PhotoPreview } from './PhotoPreview.js';

/** `isConfidential` removes saving, sharing and copying. No preview leaves a copy on the phone. */
export function FilePreviewScreen({ route }) {
    const { fileKey, title, isConfidential } = route.params;
    const [isExporting, setIsExporting] = useState(false);
    // The server logs each request as a viewing, so there is exactly one for each visit.
    const preview = useServerData(queryPreview(fileKey), {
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
                    {({ imageUri }) => <PhotoPreview imageUri={imageUri} label={title} />}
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
