FROM node:24-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
WORKDIR /app

COPY package.json package-lock.json ./
COPY core/package.json core/
COPY server/package.json server/
RUN npm ci --omit=dev --workspace=server && npm cache clean --force

COPY core/src core/src
COPY server/src server/src

USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["npm", "start"]
