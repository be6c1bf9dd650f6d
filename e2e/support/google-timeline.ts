/** An Android export: dinner in Tokyo, then a short walk. */
export const GOOGLE_TIMELINE_JSON = JSON.stringify({
  semanticSegments: [
    {
      startTime: '2025-03-04T19:00:00.000+09:00',
      endTime: '2025-03-04T20:30:00.000+09:00',
      visit: {
        topCandidate: { placeLocation: { latLng: '35.6800°, 139.7600°' } },
      },
    },
    {
      startTime: '2025-03-04T20:30:00.000+09:00',
      endTime: '2025-03-04T21:00:00.000+09:00',
      timelinePath: [
        { point: '35.6830°, 139.7600°', time: '2025-03-04T20:35:00.000+09:00' },
        { point: '35.6860°, 139.7620°', time: '2025-03-04T20:40:00.000+09:00' },
      ],
    },
  ],
});
