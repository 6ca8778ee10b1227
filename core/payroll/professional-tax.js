import { getMonthNumber, listMonths, shiftMonth, toMonth } from '../dates.js';
import { toPaise } from '../money.js';
import { getAgeOn } from './periods.js';
import { projectSalary, sumComponents } from './salary.js';

// Article 276 of the Constitution.
const MAX_YEARLY_PAISE = toPaise(2_500);

function listInHalfYear(period, periods) {
    return periods.filter((other) => other.halfYearFirstMonth === period.halfYearFirstMonth);
}

// The amount that selects the slab, by the table's `basis`.
const BASIS_READERS = {
    month: (_period, { payPaise }) => payPaise,
    year: (_period, { salary }) =>
        12 * sumComponents(salary.segments[salary.segments.length - 1].salary),
    halfYear(period, { history, payPaise, halfYearPayBeforePaise, projectedPeriods }) {
        const projected = projectSalary(listInHalfYear(period, projectedPeriods), history);
        return halfYearPayBeforePaise + payPaise + projected.grossPaise;
    },
    taxableIncome: (_period, { getIncomeAboveNilLimit }) => getIncomeAboveNilLimit(),
};

/** A leaver's half-year tax is due from their last month, unless its collection month came first. */
function isCollectedIn(period, table, { history }) {
    if (!table.collectionMonths?.length || table.collectionMonths.includes(period.monthNumber)) {
        return true;
    }
    if (table.basis !== 'halfYear') {
        return false;
    }
    const hasLeftBeforeCollection = ({ lastDay }) =>
        lastDay > period.halfYearFirstMonth &&
        lastDay <= period.end &&
        listMonths(toMonth(lastDay), shiftMonth(period.halfYearFirstMonth, 5)).some((month) =>
            table.collectionMonths.includes(getMonthNumber(month)),
        );
    return history.employments.some(hasLeftBeforeCollection);
}

function hasNoPay(table, { salary, payPaise, halfYearPayBeforePaise }) {
    const hasLeft = salary.segments.length === 0;
    if (table.basis === 'halfYear') {
        // An exit that was entered late leaves the tax to the next line.
        return hasLeft && halfYearPayBeforePaise === 0;
    }
    const isUnpaidMonth = payPaise <= 0 && !table.collectionMonths?.length;
    return isUnpaidMonth || (hasLeft && table.basis !== 'month');
}

function findExemption(period, table, inputs) {
    if (table.basis === 'none') {
        return 'notLevied';
    }
    if (
        table.exemptFromAge &&
        getAgeOn(inputs.employee.birthDate, period.start) >= table.exemptFromAge
    ) {
        return 'age';
    }
    if (!isCollectedIn(period, table, inputs)) {
        return 'otherMonth';
    }
    return hasNoPay(table, inputs) ? 'noPay' : null;
}

function applySlabs(period, table, slabs, basisPaise) {
    const index = slabs.findIndex(({ upTo }) => upTo == null || basisPaise <= toPaise(upTo));
    const { upTo, amount, specialAmount } = slabs[index];
    return {
        amountPaise: toPaise(
            period.monthNumber === table.specialMonth ? (specialAmount ?? amount) : amount,
        ),
        fromPaise: index === 0 ? 0 : toPaise(slabs[index - 1].upTo),
        toPaise: upTo == null ? null : toPaise(upTo),
    };
}

/**
 * Returns `{ ptPaise }` with one of `slab` (and its `basisPaise`), `exemption` or `issue`.
 *
 * @param {object} inputs.salary the result of computeSalary
 * @param {number} inputs.payPaise the month's salary, arrears and other earnings
 * @param {object[]} inputs.projectedPeriods the year's other months that no locked run covers
 */
export function computePt(period, inputs) {
    const { employee, ptBeforePaise, halfYearPtBeforePaise } = inputs;
    if (!period.rates.schemes.includes('PT')) {
        return { ptPaise: 0, exemption: 'schemeOff' };
    }
    if (employee.isPtExempt) {
        return { ptPaise: 0, exemption: 'employee' };
    }
    const table = period.rates.pt[employee.state];
    if (!table) {
        return { ptPaise: 0, issue: 'missing_pt_table' };
    }
    const exemption = findExemption(period, table, inputs);
    if (exemption) {
        return { ptPaise: 0, exemption };
    }
    if (table.basis === 'taxableIncome' && !period.rates.tax) {
        return { ptPaise: 0, issue: 'missing_tax_table' };
    }
    const basisPaise = BASIS_READERS[table.basis](period, inputs);
    const generalSlab = applySlabs(period, table, table.slabs, basisPaise);
    const femaleSlab = table.femaleSlabs?.length
        ? applySlabs(period, table, table.femaleSlabs, basisPaise)
        : generalSlab;
    if (!employee.gender && femaleSlab.amountPaise !== generalSlab.amountPaise) {
        return { ptPaise: 0, issue: 'missing_gender' };
    }
    const slab = employee.gender === 'female' ? femaleSlab : generalSlab;
    const isHalfYearly = table.basis === 'halfYear';
    const duePaise = slab.amountPaise - (isHalfYearly ? halfYearPtBeforePaise : 0);
    const ptPaise = Math.max(0, Math.min(duePaise, MAX_YEARLY_PAISE - ptBeforePaise));
    return { ptPaise, slab, basisPaise, isHalfYearly };
}

/** The tax of a month that is not being run, as if every month of its half-year paid the same. */
export function estimatePt(period, { employee, history, salary }, incomeAboveNilLimitPaise) {
    const payPaise = sumComponents(salary);
    return computePt(period, {
        employee,
        history,
        salary,
        payPaise,
        halfYearPayBeforePaise: 5 * payPaise,
        halfYearPtBeforePaise: 0,
        ptBeforePaise: 0,
        projectedPeriods: [],
        getIncomeAboveNilLimit: () => incomeAboveNilLimitPaise,
    }).ptPaise;
}
