import { Icon } from './Icon.js';
import { Inline } from './Layout.js';
import { Text } from './Text.js';

/** A grey line after a small icon. Other props go to Inline. */
export function IconNote({ icon, children, ...inline }) {
    return (
        <Inline gap={6} {...inline}>
            <Icon name={icon} size={11} color="muted" />
            <Text variant="caption" color="muted">
                {children}
            </Text>
        </Inline>
    );
}
