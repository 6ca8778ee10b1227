import { Button, ButtonRow, Card, Text } from '../../components/ui/index.js';
import { useServerAction, useServerData } from '../../hooks/useServerData.js';
import { editCompany, queryCompany } from '../../services/company.service.js';

/** True until the company has said what its CTC includes. No salary should be saved before then. */
export function useIsCtcQuestionOpen() {
    return useServerData(queryCompany()).data?.ctcIncludesEmployerContributions === null;
}

/** Asks the question and saves the answer. It renders nothing once the company has answered. */
export function CtcQuestion() {
    const company = useServerData(queryCompany()).data;
    const answer = useServerAction(
        (ctcIncludesEmployerContributions) =>
            editCompany({ version: company.version, ctcIncludesEmployerContributions }),
        { successMessage: 'Saved. You can change it in Company details.' },
    );
    if (!useIsCtcQuestionOpen()) {
        return null;
    }
    return (
        <Card isSunken title="Does your CTC include the employer’s PF and ESI?" gap={8}>
            <Text variant="caption" color="muted">
                If it does, they come out of CTC before gross is worked out. You are asked only
                once.
            </Text>
            <ButtonRow>
                <Button
                    label="Yes, included"
                    isCompact
                    disabled={answer.isBusy}
                    onPress={() => answer.run(true)}
                />
                <Button
                    label="No, on top"
                    isCompact
                    disabled={answer.isBusy}
                    onPress={() => answer.run(false)}
                />
            </ButtonRow>
        </Card>
    );
}
