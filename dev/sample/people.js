// Invented people, for the sample company and the benchmarks.
import { shiftDate } from '@mohar/core/dates.js';

const FIRST_NAMES = {
    female: 'Aditi Amrita Deepa Divya Farah Gayatri Harini Ishita Jyoti Kavya Lata Meghana Nandini Pallavi Radha Savita Tanvi Uma Vidya Zoya'.split(
        ' ',
    ),
    male: 'Ajay Arjun Basavaraj Chetan Dinesh Ganesh Harish Irfan Joseph Kiran Mahesh Naveen Omkar Prakash Rohan Sandeep Tejas Umesh Varun Yusuf'.split(
        ' ',
    ),
};
const LAST_NAMES =
    'Acharya Banerjee Bhat Chavan D’Souza Deshmukh Fernandes Ghosh Iyer Jain Joshi Khan Kori Kulkarni Menon More Mulla Naik Pawar Pillai Reddy Sharma Shetty Singh Verma'.split(
        ' ',
    );
const BANK_CODES = ['HDFC', 'HDFC', 'SBIN', 'SBIN', 'CNRB', 'ICIC'];
const LETTERS = [...'ABCDEFGHJKLMNPRS'];

export function inventPerson(random) {
    const gender = random.pickItem(['female', 'male']);
    return {
        gender,
        name: `${random.pickItem(FIRST_NAMES[gender])} ${random.pickItem(LAST_NAMES)}`,
    };
}

export function inventIdentifiers(random) {
    const nextLetters = (length) => Array.from({ length }, () => random.pickItem(LETTERS)).join('');
    return {
        birthDate: shiftDate('1974-01-01', random.nextInteger(0, 9_000)),
        phone: `9${random.nextDigits(9)}`,
        pan: `${nextLetters(3)}P${nextLetters(1)}${random.nextDigits(4)}${nextLetters(1)}`,
        uan: `100${random.nextDigits(9)}`,
        esicNo: `31${random.nextDigits(8)}`,
        bankAccount: random.nextDigits(12),
        ifsc: `${random.pickItem(BANK_CODES)}000${random.nextDigits(4)}`,
    };
}

/** Splits a monthly gross, in rupees, into the API's salary fields. */
export function splitGross(gross) {
    const basicMonthly = Math.round(gross / 2);
    const hraMonthly = Math.round(gross / 5);
    return {
        ctcAnnual: gross * 12,
        basicMonthly,
        hraMonthly,
        allowanceMonthly: gross - basicMonthly - hraMonthly,
    };
}
