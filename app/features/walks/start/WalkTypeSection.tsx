import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ChoiceCard, IconBadge, OptionSheet, SectionTitle } from '@/components';
import { formatCount } from '@/utils/plural';

import { WALK_TYPE_LABELS } from '../walkLabels';

type Template = Schemas['ChecklistTemplate'];

interface WalkTypeSectionProps {
  templates: readonly Template[];
  /** Null is a full walkthrough. */
  template: Template | null;
  onChange: (template: Template | null) => void;
}

export function WalkTypeSection({
  templates,
  template,
  onChange,
}: WalkTypeSectionProps): ReactElement {
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  return (
    <>
      <SectionTitle title="Walk type" />
      <View role="radiogroup" aria-label="Walk type" className="gap-3">
        <ChoiceCard
          title={WALK_TYPE_LABELS.full}
          subtitle="Daily lock check of every door"
          leading={<IconBadge icon="walk" tone="blue" size={44} />}
          isChecked={template === null}
          onPress={() => onChange(null)}
        />
        {templates.length > 0 && (
          <ChoiceCard
            title={WALK_TYPE_LABELS.checklist}
            subtitle={
              template
                ? `${template.name} · ${formatCount(template.items.length, 'item')}`
                : `Choose from ${formatCount(templates.length, 'checklist')}`
            }
            leading={<IconBadge icon="list" tone="violet" size={44} />}
            isChecked={template !== null}
            onPress={() => setIsChooserOpen(true)}
          />
        )}
      </View>
      <OptionSheet
        isOpen={isChooserOpen}
        title="Choose a checklist"
        options={templates.map(({ id, name, items }) => ({
          value: id,
          label: name,
          description: items.map((item) => item.label).join(' · '),
        }))}
        value={template?.id}
        onChange={(templateId) => onChange(templates.find(({ id }) => id === templateId) ?? null)}
        onClose={() => setIsChooserOpen(false)}
      />
    </>
  );
}
