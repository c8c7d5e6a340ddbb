/** Other keypads' digits and marks as ASCII, without the invisible ones that come with a paste. */
export function inPlainCharacters(text: string): string {
  return (
    text
      .normalize('NFKC')
      // Arabic-Indic and Persian digits: each code ends in the digit's value.
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit =>
        String(digit.charCodeAt(0) % 16),
      )
      .replace(/\u066b/g, '.')
      .replace(/\u060c/g, ',')
      .replace(/[’‘\u066c]/g, "'")
      .replace(/[\u061c\u200b-\u200f\u202a-\u202e]/g, '')
      .trim()
  );
}
