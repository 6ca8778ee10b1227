import { z } from 'zod';

const EXAMPLE_DATE = '2027-01-18';
const EXAMPLE_TEXTS = ['Example', '2027-01', '10:00'];
const EXAMPLES_BY_FORMAT = {
    date: EXAMPLE_DATE,
    'date-time': `${EXAMPLE_DATE}T04:00:00Z`,
    uuid: '00000000-0000-4000-8000-000000000000',
};

export function toJsonSchema(schema) {
    return z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
}

/** Returns the first alternative of a union or a nullable `node`. */
export function unwrapNode(node) {
    const alternatives = node.anyOf ?? node.oneOf;
    return alternatives ? unwrapNode(alternatives[0]) : { ...node, type: [node.type].flat()[0] };
}

/**
 * Builds the smallest plain value that the JSON Schema `schemaNode` accepts.
 * `valuesByField` supplies required fields that a schema cannot, such as ids.
 */
export function buildValue(schemaNode, valuesByField = {}) {
    const node = unwrapNode(schemaNode);
    if (node.enum || node.const) {
        return node.const ?? node.enum[0];
    }
    switch (node.type) {
        case 'object':
            return Object.fromEntries(
                (node.required ?? []).map((field) => [
                    field,
                    valuesByField[field] ??
                        buildValue(
                            node.properties?.[field] ?? node.additionalProperties,
                            valuesByField,
                        ),
                ]),
            );
        case 'array':
            return [buildValue(node.items, valuesByField)];
        case 'boolean':
            return true;
        case 'integer':
        case 'number':
            return Math.max(node.minimum ?? 1, 1);
        default:
            return (
                EXAMPLES_BY_FORMAT[node.format] ??
                EXAMPLE_TEXTS.find((text) => text.match(node.pattern))
            );
    }
}
