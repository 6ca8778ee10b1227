import { formatDateRange } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { Badge, Row } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDays, formatYearSuffix, getRequestBadge } from './wording.js';

/** With `isOnEmployeePage` the row leads with the leave type instead of the person. */
export function RequestRow({ request, isOnEmployeePage }) {
    const navigation = useNavigation();
    const today = useToday();
    const { id, employeeName, leaveTypeName, from, to } = request;
    const dates = formatDateRange(from, to) + formatYearSuffix(request, today);
    const identity = isOnEmployeePage
        ? {
              icon: 'umbrella-beach',
              tone: 'leave',
              title: leaveTypeName,
              subtitle: `${dates} · ${formatDays(request.days)}`,
          }
        : {
              personName: employeeName,
              title: employeeName,
              subtitle: `${leaveTypeName} · ${dates}`,
          };
    return (
        <Row
            {...identity}
            trailing={<Badge {...getRequestBadge(request)} />}
            onPress={() => navigation.navigate('LeaveRequest', { id })}
        />
    );
}
