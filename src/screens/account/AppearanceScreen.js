import { StyleSheet } from 'react-native';
import { useRecoilState } from 'recoil';
import { Screen, ScrollBody } from '../../components/common/index.js';
import { Icon, Identity, RowCard, Stack, Touchable } from '../../components/ui/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { APPEARANCE_STORAGE_KEY, appearanceState } from '../../state/appearance.js';
import { SPACE } from '../../theme/index.js';

const APPEARANCES = {
    system: {
        icon: 'mobile-alt',
        tone: 'info',
        title: 'Same as the phone',
        subtitle: 'Follows the phone’s dark mode',
    },
    light: { icon: 'sun', tone: 'waiting', title: 'Light' },
    dark: { icon: 'moon', tone: 'leave', title: 'Dark' },
};

export function AppearanceScreen() {
    const { storage } = useDevice();
    const [appearance, setAppearance] = useRecoilState(appearanceState);

    function chooseAppearance(value) {
        setAppearance(value);
        storage.setItem(APPEARANCE_STORAGE_KEY, value);
    }

    return (
        <Screen title="Appearance">
            <ScrollBody isRefreshable={false}>
                <Stack role="radiogroup" aria-label="Appearance">
                    <RowCard>
                        {Object.entries(APPEARANCES).map(([value, identity]) => (
                            <Touchable
                                key={value}
                                role="radio"
                                aria-checked={value === appearance}
                                onPress={() => chooseAppearance(value)}
                                style={styles.option}
                            >
                                <Identity
                                    {...identity}
                                    trailing={
                                        value === appearance ? (
                                            <Icon name="check" color="brand" />
                                        ) : null
                                    }
                                />
                            </Touchable>
                        ))}
                    </RowCard>
                </Stack>
            </ScrollBody>
        </Screen>
    );
}

const styles = StyleSheet.create({
    option: { paddingHorizontal: SPACE.card, paddingVertical: SPACE.gap },
});
