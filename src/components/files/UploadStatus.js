import { formatFileSize } from '@mohar/core/files.js';
import { Button, Card, Identity, Inline, Notice, ProgressBar, RoundButton } from '../ui/index.js';

function isRetryable(error) {
    return error.isNetworkFailure || error.status === 429 || error.status >= 500;
}

/** The progress or the failure of `upload`, from useUpload. It renders nothing while idle. */
export function UploadStatus({ upload }) {
    const { file, progress, error } = upload;
    if (!file) {
        return null;
    }
    const size = formatFileSize(file.size);
    return (
        <Card isSunken gap={8}>
            <Inline>
                <Identity
                    fill
                    icon="file-upload"
                    tone={error ? 'bad' : 'info'}
                    title={file.name}
                    subtitle={
                        error
                            ? `Not uploaded · ${size}`
                            : `Uploading · ${Math.round(progress * 100)}% of ${size}`
                    }
                />
                <RoundButton icon="times" label="Cancel upload" onPress={upload.cancelUpload} />
            </Inline>
            {error ? (
                <Notice tone="bad" message={error.message} />
            ) : (
                <ProgressBar value={progress} total={1} />
            )}
            {error && isRetryable(error) ? (
                <Button label="Retry upload" icon="redo" isCompact onPress={upload.retryUpload} />
            ) : null}
        </Card>
    );
}
