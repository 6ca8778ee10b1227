import { findLocatedPunch } from '@mohar/core/attendance.js';
import { toCompanyTime } from '@mohar/core/dates.js';
import { getCompassDirection, hasPoint } from '@mohar/core/geography.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Inline, Row, RowCard } from '../../components/ui/index.js';
import { RADIUS } from '../../theme/index.js';
import { formatDistance } from './day-labels.js';
import { GeofenceMap } from './GeofenceMap.js';

function describeLocation(punch, rules) {
    if (punch.distanceMetres === null) {
        return {
            tone: 'neutral',
            title: 'No geofence to check',
            subtitle: rules.officeName
                ? `${rules.officeName} had no point on the map`
                : 'They had no office',
        };
    }
    const radius = rules.geofenceRadiusMetres;
    const position =
        punch.distanceMetres > 0
            ? `${formatDistance(punch.distanceMetres)} ${getCompassDirection(rules, punch)} of the office`
            : 'At the office';
    return {
        tone: punch.isOutside ? 'info' : 'good',
        title: punch.isOutside
            ? `${formatDistance(punch.distanceMetres - radius)} outside the geofence`
            : 'Inside the geofence',
        subtitle: `${position} · limit ${formatDistance(radius)}`,
    };
}

export function PunchMapCard({ day: { punches, rules } }) {
    const [selectedIndex, setSelectedIndex] = useState(null);
    const locatedPunches = punches.filter(hasPoint);
    const punch = locatedPunches[selectedIndex] ?? findLocatedPunch(locatedPunches);
    if (!punch) {
        return (
            <RowCard>
                <Row
                    icon="map-marker-alt"
                    tone="neutral"
                    title="No location"
                    subtitle="The punch came without one, so it isn’t checked against the geofence."
                />
            </RowCard>
        );
    }
    return (
        <RowCard>
            <GeofenceMap
                label="Map of the punch and the office"
                office={rules}
                pin={{ ...punch, label: toCompanyTime(punch.at) }}
                style={styles.map}
            />
            <Row icon="ruler-horizontal" {...describeLocation(punch, rules)}>
                {locatedPunches.length > 1 ? (
                    <Inline role="radiogroup" aria-label="Punch on the map" wrap>
                        {locatedPunches.map((other, index) => (
                            <Chip
                                key={index}
                                label={`${other.direction === 'in' ? 'In' : 'Out'} ${toCompanyTime(other.at)}`}
                                isSelected={other === punch}
                                onPress={() => setSelectedIndex(index)}
                            />
                        ))}
                    </Inline>
                ) : null}
            </Row>
        </RowCard>
    );
}

const styles = StyleSheet.create({
    map: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
});
