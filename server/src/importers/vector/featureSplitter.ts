/** A JSON string, possibly cut off by the end of the text, or a brace. */
const TOKEN_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*("|\\?$)|[{}]/gs;

/** Matches an envelope that ends inside its `features` array. */
const OPEN_FEATURES_PATTERN = /"features"\s*:\s*\[\s*$/;

interface FeatureSplitter {
  /** Consumes the next chunk, and returns the JSON text of the features that it completes. */
  splitChunk(chunk: string): string[];
  /** The text consumed so far without the completed features. */
  getEnvelope(): string;
}

/**
 * Splits the text of a FeatureCollection into features by counting braces, and leaves all parsing
 * and validation to `JSON.parse`, which is far faster on coordinates than a streaming parser.
 */
export function createFeatureSplitter(): FeatureSplitter {
  let envelope = '';
  let pendingText = '';
  let unterminatedString = '';
  let braceDepth = 0;
  let isInFeatures = false;

  function startNestedObject(precedingText: string): void {
    if (isInFeatures && precedingText.trim() === ',') return;
    envelope += precedingText;
    isInFeatures = OPEN_FEATURES_PATTERN.test(precedingText);
  }

  function splitChunk(chunk: string): string[] {
    const text = unterminatedString + chunk;
    const featureTexts: string[] = [];
    let startIndex = 0;
    unterminatedString = '';

    function takeText(endIndex: number): string {
      const takenText = pendingText + text.slice(startIndex, endIndex);
      pendingText = '';
      startIndex = endIndex;
      return takenText;
    }

    for (const { 0: token, 1: closingQuote, index } of text.matchAll(TOKEN_PATTERN)) {
      if (token === '{') {
        braceDepth += 1;
        if (braceDepth === 2) startNestedObject(takeText(index));
      } else if (token === '}') {
        braceDepth -= 1;
        if (braceDepth === 1 && isInFeatures) featureTexts.push(takeText(index + 1));
      } else if (closingQuote !== '"') {
        unterminatedString = token;
      }
    }
    pendingText = takeText(text.length - unterminatedString.length);
    return featureTexts;
  }

  return { splitChunk, getEnvelope: () => envelope + pendingText + unterminatedString };
}
