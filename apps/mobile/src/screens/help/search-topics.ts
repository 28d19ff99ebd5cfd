import type { HelpTopic } from './help-catalog';

/** Ignores case and accents, and joins words such as "Wi-Fi" and "can’t". */
function splitIntoWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’-]/g, '')
    .split(/[\s.,:;!?()"“”›/]+/)
    .filter(Boolean);
}

function countMatchingTerms(text: string, terms: readonly string[]): number {
  const words = splitIntoWords(text);
  return terms.filter((term) => words.some((word) => word.startsWith(term))).length;
}

/** The sentence of `topic`'s answer that has the most words of `query`; the first among equals. */
export function findExcerpt({ paragraphs }: HelpTopic, query: string): string {
  const terms = splitIntoWords(query);
  return paragraphs
    .flatMap((paragraph) => paragraph.replace(/\. /g, '.\n').split('\n'))
    .reduce((best, sentence) =>
      countMatchingTerms(sentence, terms) > countMatchingTerms(best, terms) ? sentence : best,
    );
}

/**
 * The topics in which each word of `query` starts a word. Matches in the question rank first, then
 * matches in the keywords.
 */
export function searchTopics(topics: readonly HelpTopic[], query: string): HelpTopic[] {
  const terms = splitIntoWords(query);
  const computeScore = ({ question, keywords }: HelpTopic) =>
    2 * countMatchingTerms(question, terms) + countMatchingTerms(keywords, terms);
  return topics
    .filter(({ question, keywords, paragraphs }) => {
      const text = [question, keywords, ...paragraphs].join(' ');
      return countMatchingTerms(text, terms) === terms.length;
    })
    .sort((left, right) => computeScore(right) - computeScore(left));
}
