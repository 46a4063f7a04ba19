// The line, the cap, and the bob's lit and shaded halves. The app icons are drawn from this too.
export const MARK = {
  width: 40,
  height: 100,
  paths: [
    { d: 'M18.25 1.75a1.75 1.75 0 0 1 3.5 0V36h-3.5z', opacity: 1 },
    { d: 'M16 35h8a2.5 2.5 0 0 1 2.5 2.5V43h-13v-5.5A2.5 2.5 0 0 1 16 35z', opacity: 1 },
    { d: 'M20 45.5V100L1.4 62.4a5 5 0 0 1 .6-5.4l9.3-11.5z', opacity: 1 },
    { d: 'M20 45.5V100l18.6-37.6a5 5 0 0 0-.6-5.4l-9.3-11.5z', opacity: 0.68 },
  ],
};
