import { useNavigation } from '@react-navigation/native';
import { FileThumbnail } from '../../components/files/index.js';
import { Touchable } from '../../components/ui/index.js';

export function ReceiptButton({ claim, ...size }) {
    const navigation = useNavigation();
    const params = {
        fileKey: claim.receiptKey,
        mime: claim.receiptMime,
        title: `${claim.employeeName}’s receipt`,
    };
    return (
        <Touchable
            aria-label="View the receipt"
            onPress={() => navigation.navigate('FilePreview', params)}
        >
            <FileThumbnail fileKey={claim.receiptKey} {...size} />
        </Touchable>
    );
}
