import { useContext } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FieldFrame, FormContext, NumberField } from '../../components/form/index.js';
import { Button, Inline, RoundButton, Stack, Text } from '../../components/ui/index.js';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE } from '../../theme/index.js';

const COLUMN_GAP = 6;
const UNITS = { money: '₹', percent: '%' };

function getColumnStyle(columnIndex) {
    return columnIndex === 0 ? styles.boundColumn : styles.column;
}

export function SlabsField({ name, columns, ...frame }) {
    const { control } = useContext(FormContext);
    const { fields: slabs, append, remove } = useFieldArray({ control, name });
    const blankSlab = Object.fromEntries(columns.map((column) => [column.name, null]));
    return (
        <FieldFrame {...frame}>
            {slabs.length > 0 ? (
                <Inline gap={COLUMN_GAP} align="flex-end" style={styles.headings}>
                    {columns.map((column, columnIndex) => (
                        <Text
                            key={column.name}
                            variant="caption"
                            color="muted"
                            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                            style={getColumnStyle(columnIndex)}
                        >
                            {column.label} ({UNITS[column.type]})
                        </Text>
                    ))}
                </Inline>
            ) : null}
            {slabs.map((slab, index) => (
                <Inline key={slab.id} gap={COLUMN_GAP} align="flex-start">
                    {columns.map((column, columnIndex) => (
                        <Stack key={column.name} style={getColumnStyle(columnIndex)}>
                            <NumberField
                                name={`${name}.${index}.${column.name}`}
                                aria-label={`${frame.label}, row ${index + 1}: ${column.label}`}
                                placeholder={column.placeholder}
                                isNarrow
                            />
                        </Stack>
                    ))}
                    <RoundButton
                        icon="times"
                        label={`${frame.label}: remove row ${index + 1}`}
                        onPress={() => remove(index)}
                    />
                </Inline>
            ))}
            <Button
                label="Add a row"
                aria-label={`${frame.label}: add a row`}
                icon="plus"
                variant="tinted"
                isCompact
                onPress={() => append(blankSlab)}
            />
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    headings: { paddingRight: MIN_TOUCH_SIZE + COLUMN_GAP },
    boundColumn: { flex: 4.5 },
    column: { flex: 3 },
});
