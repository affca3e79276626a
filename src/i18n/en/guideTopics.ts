export const guideTopics = {};
