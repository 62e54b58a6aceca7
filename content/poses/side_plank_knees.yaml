posture: onForearm
view: { turn: 75, tilt: 18 }
start:
  hips: { x: -0.08, side: -10 }
  lowBack: { side: -18 }
  upperBack: { side: -4 }
  leftLeg: { at: [-0.4, 0.052, 0.48], knee: [1, 0.03, 1], toes: [-0.6, 0, 1], sole: [-1, 0, -0.6] }
  rightLeg: { at: [0.4, 0.135, 0.45], knee: [-1, 0.05, 1], toes: [0.6, 0, 1], sole: [1, 0, -0.6] }
  keep: { hips.z: [leftShoulder, z, -0.362], hips.side: [leftShoulder, x, 0] }
end:
  hips: { x: 0, y: 0.3 }
  lowBack: { side: 0 }
  upperBack: { side: 0 }
  leftLeg: { knee: [1, -0.3, 1] }
  rightLeg: { knee: [-1, -0.25, 1] }
glow: leftWaist
arrows: [{ follow: hips }]
mistake:
  region: [leftHip, leftWaist]
  arrows: [{ at: rightHip, push: down, offset: [0, 0.2, 0.18] }]
  view: { tilt: 12 }
  pose: { hips: { x: -0.1, y: 0.18 }, lowBack: { side: -20 }, leftLeg: { knee: [1, -0.03, 1] }, rightLeg: { knee: [-1, 0, 1] } }
