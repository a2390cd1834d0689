import { TemplateFormScreen } from '@/screens/templates/TemplateFormScreen';
import { TemplatesScreen } from '@/screens/templates/TemplatesScreen';
import type { Screens } from '../registration';

export const templates: Screens = {
  Templates: { component: TemplatesScreen, needs: 'template.manage' },
  TemplateForm: { component: TemplateFormScreen, needs: 'template.manage' },
};
