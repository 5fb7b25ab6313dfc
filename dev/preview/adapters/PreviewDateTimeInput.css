.date-time-input {
  padding: 20px;
  border: 0;
  border-radius: 20px;
  color-scheme: dark;
  text-align: right;
}

.date-time-input input,
.date-time-input button {
  min-width: 64px;
  min-height: 48px;
  border: 0;
  border-radius: 10px;
  font: 16px Inter-Regular;
}

.date-time-input input {
  display: block;
  width: 200px;
  margin-bottom: 12px;
  padding: 0 12px;
}

.date-time-input button {
  background: none;
}
