/** The row lacks `valueNames`, because their cells are blank or because no column gives them. */
export class MissingValuesError extends Error {
    constructor(valueNames, message) {
        super(message);
        this.valueNames = valueNames;
    }
}

export function assertValuesGiven(values, valueNames, message = 'This can’t be blank') {
    const missingNames = valueNames.filter((name) => values[name] === undefined);
    if (missingNames.length > 0) {
        throw new MissingValuesError(missingNames, message);
    }
}
