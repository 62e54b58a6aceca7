title: Shoulder rolls
region: neck
easierVariantId: null
position: sitting
needs: [chair]
sides: none
reps: 12
holdSeconds: null
moveSeconds: 6
durationSeconds: 90
steps:
  - Sit tall with your hands in your lap and your arms loose.
  - Circle your shoulders slowly up, back and down.
  - Let them rest for a moment at the bottom of each circle.
cue: Up, back and down
mistake: The chin pokes forward with each circle.
fix: Keep your head still, and move only your shoulders.
helps: Lets go of the tension that gathers around the neck.
goGently: []
source:
  covers: movement
  links:
    - https://www1.health.gov.au/internet/publications/publishing.nsf/Content/phd-physical-choose-health-l~phd-physical-choose-health-l-tv
