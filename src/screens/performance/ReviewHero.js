import { Badge, PersonHero, Stack, Text } from '../../components/ui/index.js';
import { CYCLE_BADGES } from './labels.js';

export function ReviewHero({ review: { employee, cycle } }) {
    const badge = (
        <Stack gap={4} align="flex-end">
            <Badge {...CYCLE_BADGES[cycle.status]} />
            <Text variant="caption" color="onDarkMuted">
                {cycle.name}
            </Text>
        </Stack>
    );
    return <PersonHero employee={employee} badge={badge} />;
}
