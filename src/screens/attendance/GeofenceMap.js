import { hasPoint } from '@mohar/core/geography.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_PAGE_HTML } from '../../assets/map/page.generated.js';
import { RoundButton, Stack } from '../../components/ui/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useTheme } from '../../theme/index.js';
import { formatDistance } from './day-labels.js';
import { useDevicePosition } from './useDevicePosition.js';

function useMapColors(pin) {
    const { palette, tones } = useTheme();
    return {
        land: palette.page,
        water: tones.info.tint,
        shore: tones.info.bar,
        line: palette.line,
        card: palette.card,
        text: palette.text,
        muted: palette.muted,
        office: tones.brand.ink,
        geofence: tones.good.ink,
        pin: pin?.isOutside ? tones.info.ink : tones.good.ink,
        device: tones.people.ink,
    };
}

/**
 * `office` is `{ officeName, lat, lng, geofenceRadiusMetres }`, and `pin` is a measured punch with a
 * `label`. With `onPickPoint`, a tap on the map gives `{ lat, lng }`.
 */
export function GeofenceMap({ label, office, pin, onPickPoint, style }) {
    const { MapView } = useDevice();
    const [isOverview, setIsOverview] = useState(false);
    const { devicePoint, locateDevice, isLocating } = useDevicePosition();
    const scene = {
        colors: useMapColors(pin),
        office: hasPoint(office) && {
            lat: office.lat,
            lng: office.lng,
            label: office.officeName,
            radiusMetres: office.geofenceRadiusMetres,
            radiusLabel: `${formatDistance(office.geofenceRadiusMetres)} geofence`,
        },
        pin: pin && {
            lat: pin.lat,
            lng: pin.lng,
            label: pin.label,
            distanceLabel: `${formatDistance(pin.distanceMetres)} away`,
        },
        device: devicePoint,
        isEditable: Boolean(onPickPoint),
        isOverview,
    };
    return (
        <View style={[styles.frame, style]}>
            <MapView
                html={MAP_PAGE_HTML}
                label={label}
                message={scene}
                onMessage={onPickPoint}
                style={styles.map}
            />
            <Stack gap={4} style={styles.controls}>
                <RoundButton
                    icon={isOverview ? 'search-plus' : 'globe-asia'}
                    label={isOverview ? 'Show the close view' : 'Show the country'}
                    surface="card"
                    onPress={() => setIsOverview(!isOverview)}
                />
                <RoundButton
                    icon="location-arrow"
                    label="Show my position"
                    surface="card"
                    disabled={isLocating}
                    onPress={locateDevice}
                />
            </Stack>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { overflow: 'hidden' },
    map: { height: 300 },
    controls: { position: 'absolute', left: 8, bottom: 8 },
});
