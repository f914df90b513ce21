/** Call it before capturing a spinner, whose rotation never gives a stable layout. */
export function pauseAnimations(page) {
  return page.addStyleTag({ content: '* { animation-play-state: paused !important; }' });
}
