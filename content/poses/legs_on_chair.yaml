posture: legsOnChair
start: { arms: onBelly }
breathing: true
mistake: { region: legs, pose: { head: { bend: 20 } } }
