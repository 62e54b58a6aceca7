posture: allFours
view: { turn: -86, tilt: 6, frame: upper }
guides: [ghost]
start: { neck: { bend: 26 }, head: { bend: 12 } }
end: { neck: { bend: -4 }, head: { bend: 4, forward: -6 } }
glow: nape
arrows: [{ follow: crown }]
mistake:
  region: neck
  pose: { neck: { bend: -30 }, head: { bend: -30, forward: 6 } }
