import { shiftDate } from '@mohar/core/dates.js';
import { createRandom } from '../../random.js';

const TRAVEL_TEXT = `Spend the company’s money as you would your own, and claim within **30 days**.

## Getting there
- Take the train for journeys under 8 hours.
- Fly economy, and book at least 7 days ahead.
- Your own car is paid at ₹10 a kilometre.

## Daily limits
| City | Hotel | Meals |
|---|---|---|
| Metro | ₹4,500 | ₹900 |
| Other | ₹3,000 | ₹600 |

> Keep every receipt. A claim without one is sent back.`;

const CONDUCT_TEXT = `We treat colleagues, weavers and customers with respect.

## Gifts
Declare any gift worth more than **₹2,000** to your manager.

## Speaking up
Write to [the People team](mailto:people@kaverilooms.example). Nobody is penalised for an honest concern.`;

const SAFETY_TEXT = `## On the loom floor
1. Wear ear protection at all times.
2. Tie back hair, and leave scarves in your locker.
3. Stop the loom before you clear a jam.

## After an accident
Tell the shift supervisor at once, however small it seems.`;

export function planEvents(sample) {
    const { hr, startDate, today } = sample;
    const random = createRandom('policies');
    let travel;

    async function publishPolicy(draft, ackProbability) {
        const policy = await hr.postVerb('/policies', draft, 'publish');
        const readers = sample.employees.filter(() => random.nextBoolean(ackProbability));
        await sample.sendEmployeeRequests(
            readers.map(({ id }) => ({
                employeeId: id,
                kind: 'policyAck',
                payload: { policyId: policy.id },
            })),
        );
        return policy;
    }

    async function addPolicies() {
        const createDraft = (title, bodyMd) => hr.post('/policies', { title, bodyMd });
        await publishPolicy(await createDraft('Code of conduct', CONDUCT_TEXT), 1);
        await publishPolicy(await createDraft('Safety at the mill', SAFETY_TEXT), 0.9);
        travel = await publishPolicy(await createDraft('Travel and expenses', TRAVEL_TEXT), 0.9);
        const monsoon = await createDraft(
            'Monsoon hours',
            'On a red-alert day, stay at home. The day is paid.',
        );
        await hr.postVerb('/policies', await publishPolicy(monsoon, 0), 'archive');
    }

    function reviseTravel(oldText, newText) {
        return hr.patch(`/policies/${travel.id}`, {
            version: travel.version,
            bodyMd: travel.bodyMd.replace(oldText, newText),
        });
    }

    async function publishRevision() {
        travel = await publishPolicy(await reviseTravel('₹10 a', '₹12 a'), 0.7);
    }

    async function addDrafts() {
        await reviseTravel('8 hours.', '6 hours.\n- After 21:00, take a taxi from the station.');
        await hr.post('/policies', {
            title: 'Working from home',
            bodyMd: 'Design and Finance may work from home **two days a week**, agreed with their manager.',
        });
    }

    return [
        { date: shiftDate(startDate, 2), run: addPolicies },
        { date: shiftDate(today, -20), run: publishRevision },
        { date: shiftDate(today, -2), run: addDrafts },
    ];
}
