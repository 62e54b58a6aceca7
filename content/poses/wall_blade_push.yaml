posture: facingWall
wall: { side: front, away: 0.62 }
view: { turn: 147, tilt: 13, frame: upper }
guides: [blades]
start:
  hips: { z: 0.1, bend: 7 }
  shoulders: { back: 12 }
  arms: { at: [0.18, 1.3, 0.594] }
  keep: { hips.z: [arms, reach, 0.524] }
end: { hips: { bend: 2 }, upperBack: { bend: 6 }, head: { bend: -3 }, shoulders: { back: -18 } }
arrows: [{ follow: upperSpine, offset: [-0.24, -0.03, -0.18] }]
mistake:
  region: elbows
  view: { turn: 112, tilt: 14 }
  pose: { hips: { bend: 11 }, upperBack: { bend: 0 }, shoulders: { back: 10 }, keep: { hips.z: [arms, reach, 0.36] } }
