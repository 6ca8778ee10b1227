import { ScrollBody } from '../../components/common/index.js';
import { StatusMessage } from '../../components/ui/index.js';

export function UnreadableFile() {
    return (
        <ScrollBody isRefreshable={false}>
            <StatusMessage
                icon="eye-slash"
                title="This file can’t be shown"
                message="It may be damaged or too detailed to preview. It’s stored exactly as it was uploaded."
            />
        </ScrollBody>
    );
}
