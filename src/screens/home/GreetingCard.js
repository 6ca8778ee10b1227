import { toCompanyTime } from '@mohar/core/dates.js';
import { formatWeekdayDate } from '@mohar/core/format.js';
import { ROLE_LABELS } from '@mohar/core/roles.js';
import { useNavigation } from '@react-navigation/native';
import { Avatar, Card, Inline, Stack, Text, Touchable } from '../../components/ui/index.js';
import { useToday } from '../../hooks/useToday.js';
import { MIN_TOUCH_SIZE } from '../../theme/index.js';

function chooseGreeting(time) {
    if (time < '12:00') {
        return 'Good morning';
    }
    return time < '17:00' ? 'Good afternoon' : 'Good evening';
}

export function GreetingCard({ user, isEmptyCompany }) {
    const navigation = useNavigation();
    const today = useToday();
    const [firstName] = user.name.split(' ');
    const greeting = isEmptyCompany ? 'Welcome' : chooseGreeting(toCompanyTime(Date.now()));
    return (
        <Card>
            <Inline>
                <Stack fill gap={2}>
                    <Text variant="title">
                        {greeting}, {firstName}
                    </Text>
                    <Text variant="caption" color="muted">
                        {formatWeekdayDate(today)} · {user.companyName} ·{' '}
                        <Text variant="tag" color="brand">
                            {ROLE_LABELS[user.role]}
                        </Text>
                    </Text>
                </Stack>
                <Touchable aria-label="Settings" onPress={() => navigation.navigate('Settings')}>
                    <Avatar name={user.name} tone="brand" size={MIN_TOUCH_SIZE} />
                </Touchable>
            </Inline>
        </Card>
    );
}
