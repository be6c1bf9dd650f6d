import '@fontsource/roboto/latin-400.css';
import '@fontsource/roboto/latin-500.css';
import '@fontsource/roboto/latin-600.css';
import '@fontsource/roboto/latin-700.css';

/** Matches the breakpoint in phone-frame.css and panel.css. */
const WIDE_WINDOW_QUERY = '(min-width: 760px)';
const FONT_WEIGHTS = [400, 500, 600, 700];

const phoneElement = document.getElementById('phone')!;
const launchUrl = new URL(location.href);

if (matchMedia(WIDE_WINDOW_QUERY).matches) {
  // In a frame, window dimensions, media queries and portals are those of a phone.
  const frame = document.createElement('iframe');
  frame.title = 'Yesterway';
  frame.src = launchUrl.href;
  phoneElement.replaceChildren(frame);
} else {
  // Text that is measured or drawn on a canvas does not update when a font arrives later.
  await Promise.all(
    FONT_WEIGHTS.map(weight => document.fonts.load(`${weight} 1em Roboto`)),
  );
  const { startPreview } = await import('./start-preview');
  await startPreview(phoneElement, launchUrl.searchParams);
}

// The query resets the install, so a reload must not repeat it.
history.replaceState(null, '', launchUrl.pathname);
