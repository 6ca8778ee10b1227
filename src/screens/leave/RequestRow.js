import { useNavigation } from '@react-navigation/native';
import { Badge, Row } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDays, formatLeaveDates, formatYearSuffix, getRequestBadge } from './wording.js';

/** With `isOnEmployeePage` the row leads with the leave type instead of the person. */
export function RequestRow({ request, isOnEmployeePage }) {
    const navigation = useNavigation();
    const today = useToday();
    const { id, employeeName, leaveTypeName, halfDay } = request;
    const dates = formatLeaveDates(request) + formatYearSuffix(request, today);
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
              subtitle: `${leaveTypeName} · ${dates}${halfDay ? ', half day' : ''}`,
          };
    return (
        <Row
            {...identity}
            trailing={<Badge {...getRequestBadge(request)} />}
            onPress={() => navigation.navigate('LeaveRequest', { id })}
        />
    );
}
