import { policySchema } from '@mohar/core/schemas/policies.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormRecordLoader } from '../../components/common/index.js';
import { FormScreen, FormSection, TextField, useSchemaForm } from '../../components/form/index.js';
import { Notice, Tabs } from '../../components/ui/index.js';
import { createPolicy, editPolicy, queryPolicy } from '../../services/policies.service.js';
import { getWorkingText } from './policy-drafts.js';
import { PolicyChanges } from './PolicyChanges.js';
import { PolicyText } from './PolicyText.js';

function PolicyForm({ policy }) {
    const navigation = useNavigation();
    const [tab, setTab] = useState('write');
    const form = useSchemaForm({
        schema: policySchema,
        defaultValues: { title: '', bodyMd: '' },
        record: policy && getWorkingText(policy),
        onSubmit: (values, changedValues) =>
            policy ? editPolicy(policy, changedValues) : createPolicy(values),
    });
    const draft = form.getValues();
    const tabs = [
        { value: 'write', label: 'Write' },
        { value: 'preview', label: 'Preview' },
        policy?.edition > 0 && { value: 'changes', label: 'Changes' },
    ];
    return (
        <FormScreen
            form={form}
            title={policy ? `Draft of version ${policy.edition + 1}` : 'New policy'}
            toolbar={<Tabs tabs={tabs.filter(Boolean)} value={tab} onChange={setTab} />}
            submitLabel="Save draft"
            successMessage="Draft saved"
            onSaved={({ id }) => navigation.popTo('Policy', { id, tab: 'draft' })}
        >
            {tab === 'write' ? (
                <FormSection>
                    <TextField name="title" label="Title" />
                    <TextField name="bodyMd" label="Text" multiline minHeight={320} />
                    <Notice
                        tone="neutral"
                        message="Markdown works: ## Heading, **bold**, - list item, [link](https://…). Images don’t load, and HTML stays text."
                    />
                </FormSection>
            ) : null}
            {tab === 'preview' ? (
                <PolicyText
                    title={draft.title}
                    bodyMd={draft.bodyMd || 'Nothing is written yet.'}
                />
            ) : null}
            {tab === 'changes' ? <PolicyChanges before={policy} after={draft} /> : null}
        </FormScreen>
    );
}

export function PolicyFormScreen({ route }) {
    return (
        <FormRecordLoader id={route.params?.id} queryRecord={queryPolicy} title="Policy">
            {(policy) => <PolicyForm policy={policy} />}
        </FormRecordLoader>
    );
}
