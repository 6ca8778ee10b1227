import { useState } from 'react';
import { Button, Sheet } from '../../../src/components/ui/index.js';
import { FONT, RADIUS, useTheme } from '../../../src/theme/index.js';

export function DateTimePicker({ title, mode, value, minDate, maxDate, onConfirm, onClose }) {
    const { palette, dark } = useTheme();
    const [pickedValue, setPickedValue] = useState(value);
    const style = {
        padding: 14,
        border: `1px solid ${palette.outline}`,
        borderRadius: RADIUS.control,
        background: palette.card,
        color: palette.text,
        colorScheme: dark ? 'dark' : 'light',
        font: `16px ${FONT.medium}`,
    };
    return (
        <Sheet
            title={title}
            onClose={onClose}
            footer={
                <Button
                    label="Done"
                    disabled={!pickedValue}
                    onPress={() => onConfirm(pickedValue)}
                />
            }
        >
            <input
                type={mode}
                aria-label={title}
                defaultValue={value}
                min={minDate}
                max={maxDate}
                onChange={(event) => setPickedValue(event.target.value)}
                style={style}
            />
        </Sheet>
    );
}
