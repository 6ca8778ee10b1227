import { FILE_REQUIREMENTS } from '@mohar/core/filings/run-files.js';
import { Icon, Row } from '../../components/ui/index.js';
import { useIsOffline } from '../../state/connection.js';

/** A Row for `fileKind`, a key of FILE_REQUIREMENTS. Until the run gives that file, it says when it will. */
export function RunFileRow({ runFiles, fileKind, disabled, ...row }) {
    const isOffline = useIsOffline();
    const { statuses, message } = FILE_REQUIREMENTS[fileKind];
    if (!statuses.includes(runFiles.status)) {
        const lock = <Icon name="lock" size={12} color="outline" />;
        return (
            <Row
                icon={row.icon}
                tone="neutral"
                title={row.title}
                subtitle={message}
                trailing={lock}
            />
        );
    }
    return <Row {...row} disabled={isOffline || disabled} />;
}
