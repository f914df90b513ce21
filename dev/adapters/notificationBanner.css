.notification-banner {
  position: fixed;
  z-index: 10001;
  inset: 8px 8px auto;
  display: grid;
  padding: 12px 16px;
  border-radius: 20px;
  background: #2a3240;
  box-shadow: 0 8px 24px rgb(14 17 30 / 35%);
  color: #fff;
  font:
    14px/20px system-ui,
    sans-serif;
  cursor: pointer;
  animation: slide-in 200ms ease-out;
}
.notification-banner small {
  color: #c4cad6;
}

@keyframes slide-in {
  from {
    transform: translateY(-120%);
  }
}
