// What HR has decided for one line, and the buttons that change it.
import { formatSignedRupees } from '@mohar/core/format.js';
import { DialogButtons } from '../../../components/common/index.js';
import { Notice, RoundButton, Row, RowCard } from '../../../components/ui/index.js';
import { useServerAction } from '../../../hooks/useServerData.js';
import { editLine } from '../../../services/payroll.service.js';
import { useIsOffline } from '../../../state/connection.js';
import { AdjustLineDialog, HoldLineDialog } from './LineDialogs.js';

/** Returns a function from a line's `changes` to the props of a button that sends them. */
function useLineButton(line) {
    const isOffline = useIsOffline();
    const edit = useServerAction((changes) => editLine(line, changes));
    return (changes) => ({ disabled: isOffline || edit.isBusy, onPress: () => edit.run(changes) });
}

export function LineNotices({ line }) {
    const getButtonProps = useLineButton(line);
    const undoAction = { label: 'Undo', ...getButtonProps({ wayOut: null }) };
    return (
        <>
            {line.held ? (
                <Notice
                    tone="waiting"
                    icon="pause-circle"
                    title="Held, to be paid in a later run"
                    message={line.holdReason}
                />
            ) : null}
            {line.zeroNetReason && line.net <= 0 ? (
                <Notice
                    title="No pay this month"
                    message={line.zeroNetReason}
                    action={line.canEdit ? undoAction : undefined}
                />
            ) : null}
        </>
    );
}

export function LineAdjustments({ line }) {
    const getButtonProps = useLineButton(line);
    const { adjustments } = line;
    return (
        <RowCard title="Adjustments in this run">
            {adjustments.map(({ kind, amount, reason }, index) => (
                <Row
                    key={index}
                    title={reason}
                    subtitle={formatSignedRupees(kind === 'earning' ? amount : -amount)}
                    action={
                        <RoundButton
                            icon="trash-alt"
                            label={`Remove ${reason}`}
                            {...getButtonProps({
                                adjustments: adjustments.filter(
                                    (_, otherIndex) => otherIndex !== index,
                                ),
                            })}
                        />
                    }
                />
            ))}
        </RowCard>
    );
}

export function LineFooter({ line }) {
    const getButtonProps = useLineButton(line);
    const holdAction = line.held
        ? { label: 'Release pay', icon: 'play', ...getButtonProps({ held: false }) }
        : { label: 'Hold pay', icon: 'pause', Dialog: HoldLineDialog };
    const adjustAction = { label: 'Adjust pay', icon: 'pen', Dialog: AdjustLineDialog };
    const actions = [holdAction, adjustAction].map((action) => ({ ...action, variant: 'tinted' }));
    return <DialogButtons actions={actions} line={line} />;
}
