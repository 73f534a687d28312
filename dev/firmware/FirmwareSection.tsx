import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { PanelSection } from '@dev/panel/PanelSection';

import type { SampleAttachments } from './SampleAttachments';
import { SAMPLE_PACKAGES } from './samplePackages';

export function FirmwareSection({ attachments }: { attachments: SampleAttachments }): ReactElement {
  return (
    <PanelSection title="Firmware for a CT-18P" detail="Opens as an email attachment">
      <ButtonRow>
        {SAMPLE_PACKAGES.map(({ label, options }) => (
          <Button
            key={label}
            variant="secondary"
            icon="paperclip"
            label={label}
            onPress={() => attachments.openPackage(options)}
          />
        ))}
      </ButtonRow>
    </PanelSection>
  );
}
