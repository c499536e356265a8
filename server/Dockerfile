# Build from the repository root: docker build -f server/Dockerfile -t cupfolio-server .
FROM node:20-slim
WORKDIR /cupfolio

COPY package.json package-lock.json .npmrc ./
COPY server/package.json server/
RUN npm ci --omit=dev --workspace server && npm cache clean --force

COPY server/tsconfig.json server/
COPY server/src server/src

# sharp recommends MALLOC_ARENA_MAX against memory fragmentation under glibc.
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8787 MODEL_PATH=/models/u2netp.onnx MALLOC_ARENA_MAX=2
WORKDIR /cupfolio/server
USER node
EXPOSE 8787

HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--import", "tsx", "src/index.ts"]
