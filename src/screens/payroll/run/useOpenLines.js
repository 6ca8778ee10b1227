import { useNavigation } from '@react-navigation/native';

/** Returns `openLines(title, filters)`, which lists the people behind one of a run's figures. */
export function useOpenLines({ id, month }) {
    const navigation = useNavigation();
    return (title, filters) =>
        navigation.navigate('PayrollLines', { runId: id, month, title, filters });
}
