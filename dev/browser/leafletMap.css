.pin {
  position: absolute;
  width: max-content;
  transform: translate(-50%, -50%);
}
