// `action` is the first step, `advice` goes below it, and `evidence` completes "It must show …".
const ACTION_STEPS = {
  follow: {
    action: 'Open the page and follow it',
    advice: 'Use your own account and stay following.',
    evidence: 'the Following button',
  },
  subscribe: {
    action: 'Open the channel and subscribe',
    advice: 'Use your own account and stay subscribed.',
    evidence: 'the Subscribed button',
  },
  like: {
    action: 'Open the post and like it',
    advice: 'Use your own account and keep the like.',
    evidence: 'the post with a red heart',
  },
  comment: {
    action: 'Open the post and comment',
    advice: 'Use your own account and keep the comment.',
    evidence: 'your comment and your name',
  },
  share: {
    action: 'Open the post and share it',
    advice: 'Share it publicly from your own account.',
    evidence: 'the post on your profile',
  },
  review: {
    action: 'Open the page and write a review',
    advice: 'Use your own account and keep the review.',
    evidence: 'your review and your name',
  },
};

const REACTION_STEP = {
  action: 'Open the post and react to it',
  advice: 'Choose any emoji and keep it.',
  evidence: 'the post with your reaction',
};

const PLATFORM_STEPS = {
  instagram: { share: { action: 'Add the post to your story', evidence: 'the post in your story' } },
  tiktok: {
    follow: { evidence: 'the profile with Message in place of Follow' },
    like: { action: 'Watch the video and like it', evidence: 'the video with a red heart' },
    comment: { action: 'Watch the video and comment' },
    share: { action: 'Watch the video and repost it', evidence: 'the “You reposted” label' },
  },
  youtube: {
    like: { action: 'Watch the video and like it', evidence: 'the video with a filled thumbs-up' },
    comment: { action: 'Watch the video and comment' },
    share: {
      action: 'Share the video’s link',
      advice: 'Post it on your status or your own page.',
      evidence: 'the link where you posted it',
    },
  },
  facebook: { like: { evidence: 'the post with a blue Like' } },
  x: { share: { action: 'Open the post and repost it', evidence: 'the post with a green repost icon' } },
  whatsapp: {
    follow: { action: 'Open the channel and follow it', evidence: 'the channel in your Updates tab' },
    subscribe: {
      action: 'Open the invite and join the group',
      advice: 'Use your own number and stay in the group.',
      evidence: 'the “You joined” message. Crop out other people’s numbers',
    },
    like: REACTION_STEP,
    share: {
      action: 'Share the post to your status',
      advice: 'Keep it up for the full day.',
      evidence: 'the post on your status',
    },
  },
  telegram: {
    subscribe: {
      action: 'Open the link and join',
      advice: 'Use your own account and stay a member.',
      evidence: 'the “You joined” message',
    },
    like: REACTION_STEP,
    share: {
      action: 'Open the post and forward it',
      advice: 'Send it only where it is welcome.',
      evidence: 'the forwarded post',
    },
  },
};

function getStepTexts({ platform, action }) {
  return { ...ACTION_STEPS[action], ...PLATFORM_STEPS[platform][action] };
}

export function describeProofRequirement(task) {
  return `It must show ${getStepTexts(task).evidence}.`;
}

export function listTaskSteps(task, { autoApprovalHours }) {
  const { action, advice } = getStepTexts(task);
  return [
    { title: action, detail: advice },
    { title: 'Take a screenshot', detail: describeProofRequirement(task) },
    { title: 'Submit your proof', detail: `Not reviewed in ${autoApprovalHours} hours? You are paid anyway.` },
  ];
}
