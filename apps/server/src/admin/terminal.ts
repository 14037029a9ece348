const STEERS_TERMINAL = /[\p{Cc}\p{Bidi_Control}\u2028\u2029]/gu;

/** Spells out each character that could move the cursor, reorder text or command the terminal. */
export function printable(text: string): string {
  return text.replace(
    STEERS_TERMINAL,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}

/** One line that counts up in a terminal, and a line for each tenth in a log. */
export function progressIn(noun: string): (done: number, total: number) => void {
  let tenthsShown = 0;
  return (done, total) => {
    const percent = Math.floor((100 * done) / total);
    const line = `${done.toLocaleString("en")} of ${counted(total, noun)} (${percent}%)`;
    const tenths = Math.floor(percent / 10);
    if (process.stdout.isTTY) process.stdout.write(line + (done < total ? "\r" : "\n"));
    else if (tenths > tenthsShown) console.log(line);
    tenthsShown = tenths;
  };
}
