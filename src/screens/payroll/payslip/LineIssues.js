import { DialogButtons } from '../../../components/common/index.js';
import { Card, Identity } from '../../../components/ui/index.js';
import { getIssueIcon } from '../run-labels.js';
import { getFixLink, useInputEditor } from '../useInputEditor.js';
import { WayOutDialog } from './LineDialogs.js';

const FIX_LABELS = {
    employeeField: 'Add it now',
    rateTable: 'Add the table',
    taxYear: 'Enter the figures',
};

/** The blockers of `line`, each with its fix. `recompute` follows a fix made on another screen. */
export function LineIssues({ line, canEdit, recompute }) {
    const openEditor = useInputEditor(recompute);
    return line.issues.map((issue) => {
        const fixLink = getFixLink(line, issue.fix);
        const action = fixLink
            ? { label: FIX_LABELS[issue.fix.kind], onPress: () => openEditor(fixLink) }
            : { label: 'Choose what to do', Dialog: WayOutDialog };
        return (
            <Card key={issue.code}>
                <Identity
                    icon={getIssueIcon(issue)}
                    tone="bad"
                    title={issue.message}
                    subtitle={issue.hint}
                />
                {canEdit ? (
                    <DialogButtons
                        actions={[{ ...action, isCompact: true }]}
                        line={line}
                        issue={issue}
                    />
                ) : null}
            </Card>
        );
    });
}
