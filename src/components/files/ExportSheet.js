import { useState } from 'react';
import { Button, ButtonRow, Sheet } from '../ui/index.js';
import { useFileExport } from './useFileExport.js';

/** The buttons that save or share the download at the API's `path`. */
export function ExportActions({ path, params, fileName, onExported }) {
    const { saveFile, shareFile, busyAction } = useFileExport();

    async function runExport(exportFile) {
        if (await exportFile({ path, params, fileName })) {
            onExported?.();
        }
    }

    return (
        <ButtonRow>
            <Button
                label="Save to phone"
                icon="download"
                isBusy={busyAction === 'save'}
                disabled={Boolean(busyAction)}
                onPress={() => runExport(saveFile)}
            />
            <Button
                label="Share"
                icon="share-alt"
                variant="tinted"
                isBusy={busyAction === 'share'}
                disabled={Boolean(busyAction)}
                onPress={() => runExport(shareFile)}
            />
        </ButtonRow>
    );
}

/** ExportActions in a sheet. Other props go to Sheet. */
export function ExportSheet({ path, params, fileName, onExported, onClose, ...sheet }) {
    function finishExport() {
        onClose();
        onExported?.();
    }

    return (
        <Sheet
            subtitle="Anyone who gets the copy can read it."
            {...sheet}
            onClose={onClose}
            footer={
                <ExportActions
                    path={path}
                    params={params}
                    fileName={fileName}
                    onExported={finishExport}
                />
            }
        />
    );
}

/** A Button that opens an ExportSheet, whose `title` defaults to the button's label. */
export function ExportButton({ title, path, params, fileName, onExported, ...button }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Button icon="download" {...button} onPress={() => setIsOpen(true)} />
            {isOpen ? (
                <ExportSheet
                    title={title ?? button.label}
                    path={path}
                    params={params}
                    fileName={fileName}
                    onExported={onExported}
                    onClose={() => setIsOpen(false)}
                />
            ) : null}
        </>
    );
}
