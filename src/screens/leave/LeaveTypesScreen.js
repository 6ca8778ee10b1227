import { formatNumber } from '@mohar/core/format.js';
import { PagedList, Screen } from '../../components/common/index.js';
import { Row } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { queryLeaveTypes } from '../../services/leave.service.js';
import { useCurrentUser } from '../../state/session.js';
import { formatDays } from './wording.js';

function describeTerms({ paid, annualQuota, accrual, carryForwardMax, encashable }) {
    if (!paid) {
        return 'Unpaid · each day comes off pay';
    }
    const terms = [
        `${formatDays(annualQuota)} a year${accrual === 'monthly' ? ', granted monthly' : ''}`,
        carryForwardMax > 0 ? `carries up to ${formatNumber(carryForwardMax)}` : 'lapses yearly',
        encashable && 'encashable',
    ];
    return terms.filter(Boolean).join(' · ');
}

export function LeaveTypesScreen({ navigation }) {
    const canEdit = useCurrentUser().role === 'hr';
    const list = usePagedList(queryLeaveTypes());
    const openForm = (id) => navigation.navigate('LeaveTypeForm', { id });
    const addAction = canEdit ? { label: 'Add a leave type', onPress: openForm } : undefined;
    return (
        <Screen title="Leave types" addAction={list.items.length > 0 ? addAction : undefined}>
            <PagedList
                list={list}
                empty={{
                    icon: 'tags',
                    tone: 'leave',
                    title: 'No leave types yet',
                    message: 'Most companies start with earned, casual and sick leave.',
                    action: addAction,
                }}
                renderRow={(leaveType) => (
                    <Row
                        icon={leaveType.paid ? 'umbrella-beach' : 'calendar-minus'}
                        tone={leaveType.paid ? 'leave' : 'neutral'}
                        title={leaveType.name}
                        subtitle={describeTerms(leaveType)}
                        onPress={canEdit ? () => openForm(leaveType.id) : undefined}
                    />
                )}
            />
        </Screen>
    );
}
