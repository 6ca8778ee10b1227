import { formatCount } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { DecisionDialog } from '../../components/form/index.js';
import { deletePolicy, sendPolicyVerb } from '../../services/policies.service.js';

/** `decision` is a verb of sendPolicyVerb, or 'delete'. */
export function PolicyDecisionDialog({ policy, decision, onClose }) {
    const navigation = useNavigation();
    const dialogs = {
        publish: {
            title: `Publish version ${policy.edition + 1}?`,
            message: `${formatCount(policy.staffCount, 'employee')} will be asked to acknowledge it${policy.edition > 0 ? ' afresh' : ''}. A published version never changes.`,
            submitLabel: 'Publish policy',
            successMessage: 'Policy published',
        },
        'discard-draft': {
            title: 'Discard the draft?',
            message: `Version ${policy.edition} stays as it is.`,
            submitLabel: 'Discard draft',
            tone: 'bad',
            successMessage: 'Draft discarded',
        },
        archive: {
            title: 'Archive this policy?',
            message: 'Employees no longer see it. Its versions and acknowledgements are kept.',
            submitLabel: 'Archive policy',
            tone: 'bad',
            successMessage: 'Policy archived',
        },
        restore: {
            title: `Restore version ${policy.edition}?`,
            message: 'Employees see it again, and earlier acknowledgements still count.',
            submitLabel: 'Restore policy',
            successMessage: 'Policy restored',
        },
        delete: {
            title: 'Delete this draft?',
            message: 'It was never published, so no employee has seen it.',
            submitLabel: 'Delete draft',
            tone: 'bad',
            successMessage: 'Draft deleted',
            onConfirm: () => deletePolicy(policy),
            onSaved: () => navigation.goBack(),
        },
    };
    return (
        <DecisionDialog
            onConfirm={() => sendPolicyVerb(policy, decision)}
            onClose={onClose}
            {...dialogs[decision]}
        />
    );
}
