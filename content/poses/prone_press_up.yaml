posture: faceDown
view: { turn: 84, tilt: 10, frame: trunk }
guides: [spine]
start:
  neck: { bend: -16 }
  head: { bend: 4 }
  shoulders: { up: 0, back: 8 }
  arms: { use: underShoulder, at: [0.265, 0.026, 0.44], elbow: [0.35, 0.6, -1] }
  keep: { hips.z: [knees, y, 0.052] }
end:
  hips: { bend: 78, y: 0.098 }
  lowBack: { bend: -30 }
  upperBack: { bend: -12 }
  neck: { bend: -6 }
  head: { bend: 0 }
  shoulders: { back: 2 }
arrows: [{ follow: upperBack }]
mistake:
  region: [hips, buttocks]
  pose: { hips: { y: 0.26, z: -0.06, bend: 64 }, lowBack: { bend: -4 }, upperBack: { bend: 0 }, touching: [] }
