const STYLE_DEFINITIONS = [
  "CallExpression[callee.object.name='StyleSheet'][callee.property.name='create'] > ObjectExpression",
  "CallExpression[callee.name='createThemedStyles'] > ArrowFunctionExpression > ObjectExpression",
].map((selector) => `Program > VariableDeclaration > VariableDeclarator > ${selector} > Property`);

/** Reports a style that its file never reads. It skips files that index styles dynamically. */
module.exports = {
  meta: { type: 'problem', schema: [], messages: { unused: 'The style {{name}} is not used.' } },
  create(context) {
    const styleKeys = [];
    const usedNames = new Set();
    let hasDynamicAccess = false;
    return {
      [STYLE_DEFINITIONS.join(', ')]: (property) => styleKeys.push(property.key),
      'MemberExpression[object.name=/styles$/i]'(node) {
        if (node.computed) hasDynamicAccess = true;
        else usedNames.add(node.property.name);
      },
      'Program:exit'() {
        if (hasDynamicAccess) return;
        for (const key of styleKeys.filter(({ name }) => !usedNames.has(name))) {
          context.report({ node: key, messageId: 'unused', data: { name: key.name } });
        }
      },
    };
  },
};
