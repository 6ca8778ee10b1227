import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { Button, Sheet, Stack } from '../components/ui/index.js';
import { useTheme } from '../theme/index.js';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const TIME_REFERENCE_DATE = '2001-01-01';

// Values are parsed and formatted in the phone's zone, so the picker shows them unshifted.
function toPickerProps({ mode, value, minDate, maxDate }) {
    return {
        mode,
        value: parseISO(mode === 'time' ? `${TIME_REFERENCE_DATE}T${value}` : value),
        minimumDate: minDate ? parseISO(minDate) : undefined,
        maximumDate: maxDate ? parseISO(maxDate) : undefined,
    };
}

function AndroidPicker(props) {
    // The dialog opens once. Opening it again on a render would reset the user's selection.
    const propsRef = useRef(props);
    useEffect(() => {
        const { mode, onConfirm, onClose } = propsRef.current;
        DateTimePickerAndroid.open({
            ...toPickerProps(propsRef.current),
            onValueChange: (_event, date) => onConfirm(lightFormat(date, VALUE_FORMATS[mode])),
            onDismiss: onClose,
        });
        return () => {
            DateTimePickerAndroid.dismiss(mode);
        };
    }, []);
    return null;
}

function IosPicker({ title, onConfirm, onClose, ...picker }) {
    const { dark, tones } = useTheme();
    const [value, setValue] = useState(picker.value);
    return (
        <Sheet
            title={title}
            onClose={onClose}
            footer={<Button label="Done" onPress={() => onConfirm(value)} />}
        >
            <Stack align="center">
                <NativePicker
                    {...toPickerProps({ ...picker, value })}
                    display={picker.mode === 'date' ? 'inline' : 'spinner'}
                    themeVariant={dark ? 'dark' : 'light'}
                    accentColor={tones.brand.ink}
                    onValueChange={(_event, date) =>
                        setValue(lightFormat(date, VALUE_FORMATS[picker.mode]))
                    }
                />
            </Stack>
        </Sheet>
    );
}

/** Mounted while open. `value` is 'YYYY-MM-DD' in `mode` 'date', and 'HH:mm' in `mode` 'time'. */
export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
