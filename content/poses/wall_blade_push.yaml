posture: facingWall
wall: { side: front, away: 0.62 }
view: { turn: 156, tilt: 12, frame: upper }
guides: [blades]
start:
  hips: { z: 0.1, bend: 7 }
  shoulders: { back: 14 }
  arms: { at: [0.18, 1.3, 0.594] }
  keep: { hips.z: [arms, reach, 0.524] }
end: { hips: { bend: 2 }, upperBack: { bend: 6 }, head: { bend: -3 }, shoulders: { back: -20 } }
arrows:
  - { at: leftBlade, push: [1, 0, 0], offset: [0.04, -0.14, 0.02] }
  - { at: rightBlade, push: [-1, 0, 0], offset: [0, -0.14, 0.02] }
mistake:
  region: elbows
  view: { turn: 118 }
  pose: { hips: { bend: 11 }, upperBack: { bend: 0 }, shoulders: { back: 10 }, keep: { hips.z: [arms, reach, 0.36] } }
