import Svg, { Circle, Path } from 'react-native-svg';
import { useColor } from './Text.js';

const SEAL_PATH =
    'M38.23 4.7A7.4 7.4 0 0 1 49.46 10.11A7.4 7.4 0 0 1 57.23 19.85A7.4 7.4 0 0 1 60 32A7.4 7.4 0 0 1 57.23 44.15A7.4 7.4 0 0 1 49.46 53.89A7.4 7.4 0 0 1 38.23 59.3A7.4 7.4 0 0 1 25.77 59.3A7.4 7.4 0 0 1 14.54 53.89A7.4 7.4 0 0 1 6.77 44.15A7.4 7.4 0 0 1 4 32A7.4 7.4 0 0 1 6.77 19.85A7.4 7.4 0 0 1 14.54 10.11A7.4 7.4 0 0 1 25.77 4.7A7.4 7.4 0 0 1 38.23 4.7Z';
const LETTER_PATH = 'M22.5 40.5V24l9.5 11 9.5-11v16.5';

export function Logo({ size, sealColor = 'brand', letterColor = 'onInk' }) {
    const fill = useColor(sealColor);
    const stroke = useColor(letterColor);
    return (
        <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
            <Path d={SEAL_PATH} fill={fill} />
            <Circle cx={32} cy={32} r={21.5} fill="none" stroke={stroke} strokeWidth={1.6} />
            <Path
                d={LETTER_PATH}
                fill="none"
                stroke={stroke}
                strokeWidth={4.6}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}
