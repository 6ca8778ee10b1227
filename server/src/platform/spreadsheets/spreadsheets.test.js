import { buffer } from 'node:stream/consumers';
import { parse as parseCsv } from 'csv-parse/sync';
import readXlsxFile from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { createCsvResponse } from './csv.js';
import { createXlsxResponse } from './xlsx.js';

function createSheet(values) {
    return {
        name: 'Values',
        columns: [{ heading: 'Value', getValue: (value) => value }],
        rowBatches: values.map((value) => [value]),
    };
}

async function readBackCsv(values) {
    const bytes = await buffer(createCsvResponse('values.csv', createSheet(values)).content);
    return parseCsv(bytes, { bom: true, fromLine: 2 }).flat();
}

test('a CSV keeps separators, quotes, line breaks and Indian scripts in their cell', async () => {
    const values = ['Rao, "Anu"', 'two\nlines', 'लक्ष्मी', '000123'];
    expect(await readBackCsv(values)).toEqual(values);
});

test('a CSV escapes formulas and leaves negative numbers alone', async () => {
    expect(await readBackCsv(['=1+1', '@SUM(A1)\n', -5])).toEqual(["'=1+1", "'@SUM(A1)\n", '-5']);
});

test('an .xlsx keeps strings as text and numbers as numbers', async () => {
    const values = ['=1+1', '000123', '<a> & लक्ष्मी', 1234.5];
    const { content } = createXlsxResponse('values.xlsx', [createSheet(values)]);
    const [{ data }] = await readXlsxFile(await buffer(content));
    expect(data.flat()).toEqual(['Value', ...values]);
});

test('a failure while reading rows fails the .xlsx stream', async () => {
    const rowBatches = {
        [Symbol.asyncIterator]: () => ({ next: () => Promise.reject(new Error('lost')) }),
    };
    const { content } = createXlsxResponse('values.xlsx', [{ ...createSheet([]), rowBatches }]);
    await expect(buffer(content)).rejects.toThrow('lost');
});
