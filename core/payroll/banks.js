import { NO_BANK_CODE } from './summary.js';

const BANK_NAMES = {
    AUBL: 'AU Small Finance Bank',
    BARB: 'Bank of Baroda',
    BDBL: 'Bandhan Bank',
    BKID: 'Bank of India',
    CBIN: 'Central Bank of India',
    CITI: 'Citibank',
    CIUB: 'City Union Bank',
    CNRB: 'Canara Bank',
    DBSS: 'DBS Bank India',
    FDRL: 'Federal Bank',
    HDFC: 'HDFC Bank',
    HSBC: 'HSBC',
    IBKL: 'IDBI Bank',
    ICIC: 'ICICI Bank',
    IDFB: 'IDFC First Bank',
    IDIB: 'Indian Bank',
    INDB: 'IndusInd Bank',
    IOBA: 'Indian Overseas Bank',
    IPOS: 'India Post Payments Bank',
    JAKA: 'Jammu and Kashmir Bank',
    KARB: 'Karnataka Bank',
    KKBK: 'Kotak Mahindra Bank',
    KVBL: 'Karur Vysya Bank',
    MAHB: 'Bank of Maharashtra',
    PSIB: 'Punjab and Sind Bank',
    PUNB: 'Punjab National Bank',
    RATN: 'RBL Bank',
    SBIN: 'State Bank of India',
    SCBL: 'Standard Chartered',
    SIBL: 'South Indian Bank',
    TMBL: 'Tamilnad Mercantile Bank',
    UBIN: 'Union Bank of India',
    UCBA: 'UCO Bank',
    UTIB: 'Axis Bank',
    YESB: 'Yes Bank',
    [NO_BANK_CODE]: 'No IFSC on file',
};

/** `bankCode` is the first four letters of an IFSC. */
export function getBankName(bankCode) {
    return BANK_NAMES[bankCode] ?? `Bank ${bankCode}`;
}
