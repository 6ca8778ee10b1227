import { getFinancialYear } from '@mohar/core/dates.js';
import { formatCount, formatMonth, formatRupees } from '@mohar/core/format.js';
import { useNavigation } from '@react-navigation/native';
import { PagedList } from '../../../components/common/index.js';
import { Row, RowValue } from '../../../components/ui/index.js';
import { usePagedList } from '../../../hooks/useServerData.js';
import { queryEmployeePayslips } from '../../../services/payroll.service.js';
import { PAYROLL_TILE } from '../run-labels.js';

function describeNet({ runStatus, held }) {
    if (runStatus !== 'locked') {
        return 'Not final yet';
    }
    return held ? 'Held' : 'Net pay';
}

export function EmployeePayslipsTab({ employee }) {
    const navigation = useNavigation();
    const list = usePagedList(queryEmployeePayslips(employee.id));
    return (
        <PagedList
            list={list}
            getSection={({ month }) => ({ title: `Financial year ${getFinancialYear(month)}` })}
            empty={{
                ...PAYROLL_TILE,
                title: 'No payslips yet',
                message: 'Each payroll run adds one.',
            }}
            renderRow={({ runId, lineId, ...payslip }) => (
                <Row
                    {...PAYROLL_TILE}
                    title={formatMonth(payslip.month)}
                    subtitle={`${formatCount(payslip.paidDays, 'day')} paid`}
                    trailing={
                        <RowValue value={formatRupees(payslip.net)} note={describeNet(payslip)} />
                    }
                    onPress={() => navigation.navigate('Payslip', { runId, lineId })}
                />
            )}
        />
    );
}
