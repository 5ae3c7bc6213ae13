import type { Language } from '../../contracts/language';
import type { SentenceStep } from '../../contracts/viewer';
import type { TextPoint, TextRange, TextSource } from '../types';
import { memoizeByKey } from '../utilities';
import { countNonWhitespace, getSectionText, SOFT_HYPHEN } from './documentText';

export interface Sentence extends TextRange {
  text: string;
  /** Absent when the section is not clearly in one of the app's languages. */
  language?: Language;
}

/** At most 400 characters, ending at whitespace where there is any. */
const UTTERANCE_PATTERN = /.{1,400}(?:\s|$)|.{1,400}/gsu;
/** A title, an initial or a list number, after which `Intl.Segmenter` ends a sentence. */
const ABBREVIATION_PATTERN =
  /(?:(?:^|[\s.])(?:Mrs?|Ms|Dra?|Sra?|Srta|Prof|St|Avda|Uds?|vs|\p{Lu})|^\s*[\d.]+)\.[ \t]*$/u;
const ENGLISH_WORD_PATTERN = /\b(?:the|and|of|to|is|with|for|that|you)\b/gi;
const SPANISH_WORD_PATTERN = /\b(?:el|la|los|las|de|del|que|y|con|para|por|una)\b/gi;

const segmenter = new Intl.Segmenter(undefined, { granularity: 'sentence' });

function detectLanguage(text: string): Language | undefined {
  const englishCount = text.match(ENGLISH_WORD_PATTERN)?.length ?? 0;
  const spanishCount = text.match(SPANISH_WORD_PATTERN)?.length ?? 0;
  if (englishCount > 2 * spanishCount + 1) return 'en';
  return spanishCount > 2 * englishCount + 1 ? 'es' : undefined;
}

const splitSentences = memoizeByKey((sectionText: string): Omit<Sentence, 'sectionIndex'>[] => {
  const segments: string[] = [];
  let continuesSentence = false;
  for (const { segment } of segmenter.segment(sectionText)) {
    segments.push((continuesSentence ? segments.pop() : '') + segment);
    continuesSentence = ABBREVIATION_PATTERN.test(segment);
  }
  const language = detectLanguage(sectionText);
  let end = 0;
  return segments
    .flatMap(segment => segment.match(UTTERANCE_PATTERN) ?? [])
    .map(utterance => {
      const start = end;
      end += countNonWhitespace(utterance);
      const text = utterance
        .replaceAll(SOFT_HYPHEN, '')
        .trim()
        .replace(/(?<=[\p{L}\p{N}%])\t+/gu, ', ');
      return { start, end, language, text: text.replace(/\s+/g, ' ') };
    })
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
}, 2);

/** Returns the sentence at `origin` for a `step` of 0, or the one before or after it. */
export async function findSentence(
  source: TextSource,
  origin: TextPoint,
  step: SentenceStep,
): Promise<Sentence | null> {
  for (
    let { sectionIndex } = origin;
    sectionIndex >= 0 && sectionIndex < source.sectionCount;
    sectionIndex += step || 1
  ) {
    const sentences = splitSentences(await getSectionText(source, sectionIndex));
    const isOtherSection = sectionIndex !== origin.sectionIndex;
    const sentence =
      step < 0
        ? sentences.findLast(({ start }) => isOtherSection || start < origin.start)
        : sentences.find(({ start, end }) => isOtherSection || (step === 0 ? end : start) > origin.start);
    if (sentence) return { ...sentence, sectionIndex };
  }
  return null;
}
