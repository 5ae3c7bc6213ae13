import type { TFunction } from 'i18next';
import type { Language } from '../../../contracts/language';
import { COMMAND_DOMAINS } from '../../commands/registry';
import { foldText } from '../../domain/text';
import { DOMAIN_STYLES, type HelpDomainName } from './domainStyles';

export interface HelpSection {
  domainName: HelpDomainName;
  title: string;
  description: string;
  examples: string[];
}

export function listHelpSections(language: Language, t: TFunction<'help'>): HelpSection[] {
  return (Object.keys(DOMAIN_STYLES) as HelpDomainName[]).map(domainName => ({
    domainName,
    title: t(`domains.${domainName}.title`),
    description: t(`domains.${domainName}.description`),
    examples: COMMAND_DOMAINS[domainName].loadGrammar[language]().rules.flatMap(rule => rule.examples ?? []),
  }));
}

/** Keeps the examples that contain every word of `query`, in themselves or in their section's heading. */
export function filterHelpSections(sections: readonly HelpSection[], query: string): HelpSection[] {
  const words = foldText(query).replaceAll('’', "'").split(/\s+/);
  return sections
    .map(section => ({
      ...section,
      examples: section.examples.filter(example => {
        const text = foldText(`${example} ${section.title} ${section.description}`);
        return words.every(word => text.includes(word));
      }),
    }))
    .filter(section => section.examples.length > 0);
}
